import { StyleSheet } from 'react-native';
import Icon from '../../components/icon.js';
import Label from '../../components/label.js';
import Touchable from '../../components/touchable.js';
import { useServices } from '../../contexts/services_context.js';
import { ROW, TARGET } from '../../palette.js';
import { KIND_VIEWS } from '../kind_views.js';

export default function KindMenu({ note, actions, readOnly, view }) {
    const { Menu } = useServices();
    const [shortName] = view.name.split(' ');
    const items = Object.entries(KIND_VIEWS).map(([kind, { name }]) => ({
        title: name,
        checked: name === view.name,
        run: () => name === view.name || actions.setFlags(note.id, { kind }),
    }));

    const renderButton = (props) => (
        <Touchable {...props} aria-label={`Kind: ${shortName}`} style={styles.button}>
            <Label type="detail" style={styles.name}>
                {shortName}
            </Label>
            <Icon name="menu-down" size={16} />
        </Touchable>
    );
    // A native menu opens on a tap even when its child is disabled.
    return readOnly ? renderButton({ disabled: true }) : <Menu actions={items}>{renderButton}</Menu>;
}

const styles = StyleSheet.create({
    button: { ...ROW, minWidth: TARGET, minHeight: TARGET },
    name: { fontWeight: 'bold' },
});
