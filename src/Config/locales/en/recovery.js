export default {
    unreadable: {
        title: "Your data could not be opened",
        message: "Try again first. If that fails, restore a backup below.",
    },
    confirmMessage:
        "Hanpucho starts again from this backup. The unreadable data is set aside, not deleted.",
    diskFull: {
        title: "There is no space left on this device",
        message: "Your data is safe. Free up some space, then try again.",
    },
    newerVersion: {
        title: "Update Hanpucho",
        message: "Your data was saved by a newer version. It has not been changed.",
    },
    crash: {
        title: "Something went wrong",
        message: "Your sales and cart are saved. Try again to carry on.",
    },
};
