import { useAnnouncement } from '../contexts/use_announcement.js';
import Label from './label.js';

/** A message that screen readers speak as it appears. By default it is an error, and with no message it is nothing. */
export default function Announcement({ message, ...props }) {
    useAnnouncement(message);
    return message ? (
        <Label role="alert" type="detail" tone="danger" {...props}>
            {message}
        </Label>
    ) : null;
}
