import fc from "fast-check";
import mapValues from "lodash/mapValues";

/**
 * Describes one kind of write. `targets` maps a name to a function that lists its candidate records
 * in the model, and `input` maps a name to an arbitrary. `run` receives one value per name, with
 * `model` and `database`, and applies the write to both. A command without a candidate is skipped.
 */
export const defineCommand = (name, { weight = 1, targets = {}, input = {}, run }) => {
    const createCommand = ([targetIndexes, values]) => ({
        check: model =>
            Object.values(targets).every(listCandidates => listCandidates(model).length > 0),
        run: async (model, { database, executedNames }) => {
            const records = mapValues(targets, (listCandidates, targetName) => {
                const candidates = listCandidates(model);
                return candidates[targetIndexes[targetName] % candidates.length];
            });
            await run({ model, database, ...records, ...values });
            executedNames.add(name);
        },
        toString: () => `${name}(${JSON.stringify({ ...targetIndexes, ...values })})`,
    });
    const indexArbitrary = fc.record(mapValues(targets, () => fc.nat(59)));
    return {
        name,
        weight,
        arbitrary: fc.tuple(indexArbitrary, fc.record(input)).map(createCommand),
    };
};

export const assertRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });
