"""The user's Zumrud card: issuing, controls and the phone wallet."""
