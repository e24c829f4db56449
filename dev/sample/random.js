import sortBy from "lodash/sortBy";

// The parameters of the Park-Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

/** Returns a generator whose sequence depends only on `seed`, a positive integer. */
export const createRandom = seed => {
    let state = seed;
    const getFraction = () => {
        state = (state * MULTIPLIER) % MODULUS;
        return state / MODULUS;
    };
    const getInteger = limit => Math.floor(getFraction() * limit);

    return {
        getInteger,
        pickItem: items => items[getInteger(items.length)],
        shuffleItems: items => sortBy(items, getFraction),
    };
};
