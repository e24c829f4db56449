@font-face {
    font-family: "Poppins-Regular";
    src: url("../assets/fonts/Poppins-Regular.ttf");
}

@font-face {
    font-family: "Poppins-Medium";
    src: url("../assets/fonts/Poppins-Medium.ttf");
}

@font-face {
    font-family: "Poppins-SemiBold";
    src: url("../assets/fonts/Poppins-SemiBold.ttf");
}

@font-face {
    font-family: "Poppins-Bold";
    src: url("../assets/fonts/Poppins-Bold.ttf");
}

@font-face {
    font-family: "MaterialDesignIcons";
    src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
    outline: none;
}

/*
 * On a phone a covered stack screen keeps its layout. React Navigation's web stack removes it, and
 * a virtualised list whose rows then measure 0 mounts all of them and loses its scroll offset.
 */
[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    content-visibility: hidden;
}
