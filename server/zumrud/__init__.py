"""The Zumrud API, its background jobs and the support console."""
