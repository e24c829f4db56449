import { useState } from "react";
import { countCodePoints } from "../Domain/parsing";
import Chip from "./Chip";
import ChipScroller from "./ChipScroller";
import Field from "./Field";
import TextBox from "./TextBox";

/** `counterLimit` shows a character counter. A tap on one of `suggestions` replaces the text. */
const TextField = ({ isOptional, hint, counterLimit, suggestions = [], ...inputProps }) => {
    const { label, value, error, onChange } = inputProps;
    const [replacement, setReplacement] = useState({ revision: 0, text: value });

    const applySuggestion = text => {
        setReplacement({ revision: replacement.revision + 1, text });
        onChange(text);
    };

    return (
        <Field
            label={label}
            isOptional={isOptional}
            hint={hint}
            error={error}
            counter={counterLimit && `${countCodePoints(value.trim())} / ${counterLimit}`}
        >
            {suggestions.length > 0 && (
                <ChipScroller>
                    {suggestions.map(text => (
                        <Chip
                            key={text}
                            label={text}
                            isSelected={text === value}
                            onPress={() => applySuggestion(text)}
                        />
                    ))}
                </ChipScroller>
            )}
            <TextBox key={replacement.revision} {...inputProps} value={replacement.text} />
        </Field>
    );
};

export default TextField;
