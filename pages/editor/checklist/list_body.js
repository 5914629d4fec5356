import { useObserved } from '../../../contexts/services_context.js';
import Checklist from './checklist.js';
import ListText from './list_text.js';

export const showsListText = (note) => note.viewState.showsListText ?? false;

/** A list's two views of the same text. */
export default function ListBody(props) {
    return useObserved(props.note, showsListText) ? <ListText {...props} /> : <Checklist {...props} />;
}
