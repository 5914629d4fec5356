import Tabs from '../../../components/tabs.js';
import { useObserved } from '../../../contexts/services_context.js';
import { showsListText } from './list_body.js';

export default function ListViewTabs({ note }) {
    const showsText = useObserved(note, showsListText);

    function selectTab(title) {
        note.commitInput();
        note.setViewState({ showsListText: title === 'Text' });
        note.emit();
    }

    return (
        <Tabs
            isCompact
            titles={['Checklist', 'Text']}
            selected={showsText ? 'Text' : 'Checklist'}
            onSelect={selectTab}
        />
    );
}
