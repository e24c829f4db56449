import { useAnnouncement } from "../Hooks/useAnnouncement";
import Note from "./Note";

const FieldError = ({ message, align }) => {
    useAnnouncement(message);
    return (
        <Note role="alert" color="error" align={align}>
            {message}
        </Note>
    );
};

export default FieldError;
