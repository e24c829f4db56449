import { useState } from "react";
import { TextInput } from "react-native";

/** Reads `text` only on mount: a changing value breaks Japanese IME composition on iOS. */
const UncontrolledInput = ({ text, ...inputProps }) => {
    const [initialText] = useState(text);
    return <TextInput defaultValue={initialText} {...inputProps} />;
};

export default UncontrolledInput;
