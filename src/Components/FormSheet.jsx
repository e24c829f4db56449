import EditSheet from "./EditSheet";
import SubmitButton from "./SubmitButton";

/** A sheet around the fields of a useForm `form`. */
const FormSheet = ({ form, ...sheetProps }) => (
    <EditSheet
        {...sheetProps}
        isDirty={form.isDirty}
        footer={<SubmitButton form={form} />}
        onClose={form.finish}
    />
);

export default FormSheet;
