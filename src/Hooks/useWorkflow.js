import { useState } from "react";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

/**
 * An action for `workflow(services, parameters)`. `progress` is null until the workflow reports it.
 */
export const useWorkflow = (workflow, options) => {
    const services = useServices();
    const [progress, setProgress] = useState(null);
    const action = useAction({
        onMutate: () => setProgress(null),
        mutationFn: parameters => workflow(services, { ...parameters, onProgress: setProgress }),
        ...options,
    });
    return { ...action, progress };
};
