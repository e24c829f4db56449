import { screen } from "@testing-library/react-native";
import { getLabel } from "../../../helpers/controls";

/** Returns the accessible name of each stock row on screen. */
export const listRowLabels = async () =>
    (await screen.findAllByLabelText(/, Remaining /)).map(getLabel);

export const listRowNames = async () => (await listRowLabels()).map(label => label.split(", ")[0]);
