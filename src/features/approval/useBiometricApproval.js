/** Returns `{ icon, label, readApproval }`, or null when biometrics cannot approve. */
export function useBiometricApproval() {
  return null;
}
