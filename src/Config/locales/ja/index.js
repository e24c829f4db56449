import backup from "./backup";
import catalogue from "./catalogue";
import common from "./common";
import errors from "./errors";
import events from "./events";
import exportMessages from "./export";
import reconciliation from "./reconciliation";
import recovery from "./recovery";
import register from "./register";
import reports from "./reports";
import sales from "./sales";
import settings from "./settings";
import stats from "./stats";
import stock from "./stock";
import validation from "./validation";

export default {
    backup,
    catalogue,
    common,
    errors,
    events,
    export: exportMessages,
    reconciliation,
    recovery,
    register,
    reports,
    sales,
    settings,
    stats,
    stock,
    validation,
};
