import noop from "lodash/noop";
import { useEffect, useState } from "react";
import { i18n } from "../Config/i18n";
import { clearLastSale } from "../Stores/cartStore";
import { showToast } from "../Stores/toastStore";
import { launchApp } from "../Workflows/launch";

/**
 * Opens the database once. `error` is set when it cannot be opened, or when any later statement
 * reports corruption; the connection is closed in both cases.
 */
export const useLaunch = services => {
    const [state, setState] = useState({ database: null, error: null });

    useEffect(() => {
        let openedDatabase = null;

        const handleFailure = async error => {
            const database = openedDatabase;
            openedDatabase = null;
            await database?.close().catch(noop);
            setState({ database: null, error });
        };

        const handleLaunch = ({ database, isCartDiscarded }) => {
            openedDatabase = database;
            clearLastSale();
            setState({ database, error: null });
            if (isCartDiscarded) {
                showToast({ messageKey: "register.cartDiscarded", tone: "error" });
            }
        };

        // The stored language replaces this one as soon as it can be read.
        i18n.changeLanguage(services.locale.getLanguage());
        launchApp(services, { onCorruption: handleFailure }).then(handleLaunch, handleFailure);
    }, [services]);

    return state;
};
