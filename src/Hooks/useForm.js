import { useFormik, yupToFormErrors } from "formik";
import attempt from "lodash/attempt";
import { useRef } from "react";
import { ValidationError } from "yup";
import { useLocalizer } from "./useLocalizer";

/**
 * A Formik form over a yup `schema`. `onSave(input, finish)` receives the cast values and calls
 * `finish` once they are stored, which calls `onFinish`; until then the input stays. A finished
 * form submits no more and may be left without a question. `submit(followUp)` calls `followUp`
 * in place of `onFinish`.
 */
export const useForm = ({ schema, initialValues, onSave, onFinish }) => {
    const { t, currency } = useLocalizer();
    const isFinishedRef = useRef(false);
    const followUpRef = useRef(onFinish);
    const schemaOptions = { abortEarly: false, context: { currency } };

    const finishWith = followUp => {
        isFinishedRef.current = true;
        followUp();
    };

    const formik = useFormik({
        initialValues,
        validate: values => {
            const result = attempt(() => schema.validateSync(values, schemaOptions));
            return ValidationError.isError(result) ? yupToFormErrors(result) : {};
        },
        onSubmit: async values => {
            if (!isFinishedRef.current) {
                await onSave(schema.cast(values, schemaOptions), () =>
                    finishWith(followUpRef.current),
                );
            }
        },
    });

    /** Returns the `{ value, error, onChange, onBlur }` props of the field at `name`. */
    const getField = name => {
        const { value, error, touched } = formik.getFieldMeta(name);
        // Leaving a field empty is an error only on submit, so that no message shifts the next tap.
        const isErrorVisible = error && (formik.submitCount > 0 || (touched && value !== ""));
        return {
            value,
            error: isErrorVisible ? t(`validation.${error.key}`, error.values) : undefined,
            // A keystroke validates only to clear an error. Blur and submit find new ones.
            onChange: nextValue => formik.setFieldValue(name, nextValue, !formik.isValid),
            onBlur: () => formik.setFieldTouched(name),
        };
    };

    return {
        values: formik.values,
        isDirty: formik.dirty,
        isSubmitting: formik.isSubmitting,
        isRejected: formik.submitCount > 0 && !formik.isValid,
        isFinished: () => isFinishedRef.current,
        getField,
        submit: (followUp = onFinish) => {
            followUpRef.current = followUp;
            return formik.submitForm();
        },
        finish: () => finishWith(onFinish),
    };
};
