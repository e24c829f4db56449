import { pressControl } from "../../../helpers/controls";
import { chooseEventAction, launchEvents } from "../../../helpers/navigation";

export const launchCloseOut = async services => {
    await launchEvents(services);
    await chooseEventAction("Summer Fair", "Close-out");
};

export const launchStep = async (services, stepName) => {
    await launchCloseOut(services);
    await pressControl(stepName);
};
