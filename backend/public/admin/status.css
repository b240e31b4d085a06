.badge,
.notice,
.marker {
  background: #e8ecf2;
  color: var(--secondary);

  &.info {
    background: #dbeafe;
    color: #1e40af;
  }

  &.success {
    background: #d1fae5;
    color: var(--success);
  }

  &.warning {
    background: #fef3c7;
    color: #92400e;
  }

  &.danger {
    background: #fee2e2;
    color: var(--danger);
  }
}

.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 8px;
}

/* A field that is at fault says so itself. */
main:has([aria-invalid]) .problem {
  display: none;
}

.marker {
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  font-weight: 600;
}
