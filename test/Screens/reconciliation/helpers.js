import { screen } from "@testing-library/react-native";
import { pressControl } from "../../helpers/app";
import { chooseEventAction, launchEvents } from "../events/helpers";

export const launchCloseOut = async services => {
    await launchEvents(services);
    await chooseEventAction("Summer Fair", "Close-out");
};

export const launchStep = async (services, stepName) => {
    await launchCloseOut(services);
    await pressControl(stepName);
};

export const findStepRow = name => screen.findByRole("button", { name });
