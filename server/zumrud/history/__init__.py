"""Reading transactions: the list, the detail, monthly totals and statements."""
