import { useEffect } from "react";
import { hideToast, useToastStore } from "../Stores/toastStore";
import Toast from "./Toast";

const ToastHost = () => {
    const toast = useToastStore(state => state.toast);
    useEffect(() => hideToast, []);
    return toast && <Toast key={toast.id} toast={toast} />;
};

export default ToastHost;
