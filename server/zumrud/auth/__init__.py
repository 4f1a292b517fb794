"""SMS sign-in, the passcode, biometric credentials and payment approval."""
