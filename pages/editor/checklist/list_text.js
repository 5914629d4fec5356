import { useLayoutEffect } from 'react';
import { dictateItemsUntilCaretMoves } from '../../../core/kinds/checklist_attachment.js';
import TextBody from '../text_body.js';

export default function ListText(props) {
    const { note } = props;
    useLayoutEffect(() => dictateItemsUntilCaretMoves(note), [note]);
    return <TextBody {...props} />;
}
