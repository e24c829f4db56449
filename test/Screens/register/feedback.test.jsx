import { pressButtons } from "../../helpers/controls";
import { listStoredSales } from "../../helpers/queries";
import { launchRegister, sellProducts, tapTiles } from "../../helpers/register";
import { failNextStatement } from "../../helpers/writeFailures";
import { longPressTile } from "./support/controls";

const ALL_FEEDBACK = [["error"], ["add"], ["complete"]];

test.each([
    { soundOn: true, hapticsOn: true, expectedSounds: ALL_FEEDBACK, expectedHaptics: ALL_FEEDBACK },
    { soundOn: false, hapticsOn: true, expectedSounds: [], expectedHaptics: ALL_FEEDBACK },
    { soundOn: true, hapticsOn: false, expectedSounds: ALL_FEEDBACK, expectedHaptics: [] },
])(
    "error, add and complete follow soundOn $soundOn and hapticsOn $hapticsOn",
    async ({ expectedSounds, expectedHaptics, ...settings }) => {
        const { services, database } = await launchRegister({ settings });
        failNextStatement(services, "UPDATE app_state");

        await tapTiles("Vol.3");
        await sellProducts("Vol.3");

        expect(services.soundPlayer.playSound.mock.calls).toEqual(expectedSounds);
        expect(services.haptics.triggerHaptic.mock.calls).toEqual(expectedHaptics);
        expect(await listStoredSales(database)).toMatchObject([{ total: 500 }]);
    },
);

test("the stepper plays the add sound on an increase only", async () => {
    const { services } = await launchRegister();
    await longPressTile("Vol.3");

    await pressButtons("Increase Vol.3", "Remove Vol.3");

    expect(services.soundPlayer.playSound.mock.calls).toEqual([["add"]]);
});
