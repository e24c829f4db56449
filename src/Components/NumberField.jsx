import TextField from "./TextField";

const NumberField = fieldProps => (
    <TextField inputMode="numeric" selectTextOnFocus {...fieldProps} />
);

export default NumberField;
