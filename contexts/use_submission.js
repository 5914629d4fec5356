import { useRef, useState } from 'react';
import { getUserMessage } from '../core/errors.js';
import { useServices } from './services_context.js';

/** Runs one task at a time for a form. The task is given `onProgress`; a failure becomes `{ code, message }`. */
export function useSubmission() {
    const { diagnostics } = useServices();
    const [state, setState] = useState({});
    const running = useRef(false);

    async function submit(task) {
        if (running.current) return;
        running.current = true;
        setState({ busy: true });
        try {
            await task((progress) => setState({ busy: true, progress }));
            setState({});
        } catch (error) {
            diagnostics.recordError('form.submit', error);
            setState({ failure: { code: error.code, message: getUserMessage(error) } });
        } finally {
            running.current = false;
        }
    }

    return { ...state, submit };
}
