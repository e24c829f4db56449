import Typography from "./Typography";

/** Small secondary text. */
const Note = textProps => <Typography variant="caption" color="onSurfaceVariant" {...textProps} />;

export default Note;
