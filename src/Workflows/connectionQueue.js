import noop from "lodash/noop";

const queueTails = new WeakMap();

/**
 * Runs `callback` once the previous callback for `sqlite` has settled, and the `database` in its
 * result, if any, has finished its queued work and closed.
 *
 * Android re-creates the activity, and with it the React tree, in the same JavaScript runtime. Two
 * open databases would share one native connection, where each could end the other's transaction.
 */
export const runWithExclusiveConnection = (sqlite, callback) => {
    const result = Promise.resolve(queueTails.get(sqlite))
        .then(previousResult => previousResult?.database.close())
        .catch(noop)
        .then(callback);
    queueTails.set(sqlite, result);
    return result;
};
