"""Resetting a forgotten passcode with a selfie."""
