import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { OverlayContext } from '../contexts/overlay_context.js';
import { useServices } from '../contexts/services_context.js';
import { getUserMessage } from '../core/errors.js';
import Layer from './layer.js';
import Toast from './toast.js';

/** Draws sheets, dialogs and notices over the app. Only the top layer can be reached or read out. */
export default function OverlayHost({ children }) {
    const { focus, crypto, diagnostics } = useServices();
    const [layers, setLayers] = useState([]);
    const [toast, setToast] = useState(null);

    const overlays = useMemo(() => {
        const notify = (message, { action } = {}) => setToast({ message, action, key: crypto.randomId() });
        const closeWhere = (matches, result) =>
            setLayers((all) =>
                all.map((layer) => (matches(layer) && !layer.closed ? { ...layer, closed: true, result } : layer)),
            );
        return {
            notify,
            present: (Content, props) =>
                new Promise((resolve) => {
                    const key = crypto.randomId();
                    const onClose = (result) => closeWhere((layer) => layer.key === key, result);
                    const layer = { key, Content, props, onClose, resolve, returnFocus: focus.setAside() };
                    setToast(null);
                    setLayers((all) => [...all, layer]);
                }),
            dismissNotice: () => setToast(null),
            dismissAll: () => closeWhere(() => true),
            async attempt(task, failure) {
                try {
                    return await task();
                } catch (error) {
                    diagnostics.recordError('action', error);
                    notify(getUserMessage(error, failure));
                }
            },
        };
    }, [focus, crypto, diagnostics]);

    // A layer answers once it has left the screen, when what lay under it can take focus again.
    useEffect(() => {
        const closed = layers.filter((layer) => layer.closed);
        if (closed.length === 0) return;
        closed[0].returnFocus();
        for (const { resolve, result } of closed) resolve(result);
        queueMicrotask(() => setLayers((all) => all.filter((layer) => !closed.includes(layer))));
    }, [layers]);

    const shown = layers.filter((layer) => !layer.closed);
    const createErrorHandler = (onClose) => (error) => {
        diagnostics.recordError('sheet.render', error);
        onClose();
        overlays.notify(getUserMessage(error));
    };
    return (
        <OverlayContext value={overlays}>
            <Layer isCovered={shown.length > 0} style={StyleSheet.absoluteFill}>
                {children}
            </Layer>
            {shown.map(({ key, Content, props, onClose }, index) => (
                <Layer key={key} isCovered={index < shown.length - 1} style={StyleSheet.absoluteFill}>
                    <ErrorBoundary fallback={null} onError={createErrorHandler(onClose)}>
                        <Content {...props} onClose={onClose} />
                    </ErrorBoundary>
                </Layer>
            ))}
            {toast && <Toast key={toast.key} message={toast.message} action={toast.action} />}
        </OverlayContext>
    );
}
