"""Use cases. The calling route or task owns the transaction and commits it."""
