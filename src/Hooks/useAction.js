import { useMutation } from "@tanstack/react-query";
import noop from "lodash/noop";
import { useRef } from "react";
import { useReportError } from "./useFeedback";

/**
 * A mutation for a button. `run(parameters, onSuccess)` is ignored while a run is in flight, so a
 * double tap acts once. It resolves to "succeeded", "failed" or "ignored". A failure is shown to
 * the user as `errors.<code>`, or else as `errors.<fallbackErrorCode>`. The other options are
 * useMutation's.
 */
export const useAction = ({ fallbackErrorCode, ...options }) => {
    const reportError = useReportError();
    const isRunningRef = useRef(false);
    const { mutateAsync, isPending, variables, error, reset } = useMutation({
        onError: failure => reportError(failure, fallbackErrorCode),
        ...options,
    });

    const run = async (parameters, onSuccess = noop) => {
        if (isRunningRef.current) {
            return "ignored";
        }
        isRunningRef.current = true;
        const [{ status, value }] = await Promise.allSettled([mutateAsync(parameters)]);
        isRunningRef.current = false;
        if (status === "rejected") {
            return "failed";
        }
        onSuccess(value);
        return "succeeded";
    };

    return { run, isPending, variables, error, reset };
};
