export { ProfileButton } from "./components/profile-button";
export { SignInScreen } from "./components/sign-in-screen";
export { SignedInOnly } from "./components/signed-in-only";
export { WelcomeScreen } from "./components/welcome-screen";
export { useOwnerLanding, useRestoredSession, useServerInfo } from "./hooks";
export { ROLE_LABELS } from "./labels";
export { currentUser, setUser, signOut, useHasEntered, useUser } from "./session";
export { withSignIn } from "./sign-in-gate";
