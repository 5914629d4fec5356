import MonthCalendar from '../../components/month_calendar.js';
import Sheet from '../../components/sheet.js';

/** Closes with the chosen day. */
export default function EntryDateSheet({ entries, selected, onClose }) {
    return (
        <Sheet title="Entry date" onDismiss={onClose}>
            <MonthCalendar entries={entries} selected={selected} onSelect={onClose} />
        </Sheet>
    );
}
