import { useState } from 'react';
import Tabs from '../../../components/tabs.js';
import TextBody from '../text_body.js';
import Checklist from './checklist.js';

const VIEWS = { Checklist, Text: TextBody };

/** A list's two views of the same text. */
export default function ListBody(props) {
    const [tab, setTab] = useState('Checklist');
    const Shown = VIEWS[tab];
    return (
        <>
            <Tabs titles={Object.keys(VIEWS)} selected={tab} onSelect={setTab} />
            <Shown {...props} />
        </>
    );
}
