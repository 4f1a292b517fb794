"""What every outgoing payment shares: its checks, its postings and its provider outcome."""
