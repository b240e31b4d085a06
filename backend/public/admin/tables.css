table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 8px 16px;
  text-align: start;
  &.end {
    text-align: end;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }

  &.brief {
    white-space: nowrap;
  }
}

thead th {
  background: var(--page);
  color: var(--secondary);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

tbody {
  tr {
    position: relative;
    height: 52px;
    border-top: 1px solid var(--border);
  }

  th {
    font-weight: 600;
  }

  tr:has(.row-link):hover {
    background: var(--page);
  }
}

.changes {
  width: 30%;

  b {
    color: var(--navy);
    font-weight: 500;
  }
}

.person {
  min-width: 160px;
}

/* The link covers its whole row. */
.row-link {
  color: inherit;
  text-decoration: none;
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  &::before {
    content: '';
    position: absolute;
    top: calc(50% - 12px);
    right: 8px;
    width: 24px;
    height: 24px;
    background: url('chevron.svg');
    rotate: -90deg;
  }
}

table:has(.row-link) tr > :last-child {
  padding-right: 44px;
}

.pager {
  display: flex;
  justify-content: end;
  gap: 8px;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
}

@media (width < 720px) {
  thead,
  td:empty {
    display: none;
  }

  tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 16px;
    height: auto;
    padding: 12px 16px;
  }

  tbody tr:has(.row-link) {
    padding-right: 40px;
  }

  th,
  td {
    padding: 0;
  }

  tbody th,
  td.wide {
    flex-basis: 100%;
  }

  td[data-label]::before {
    content: attr(data-label) ': ';
    color: var(--secondary);
  }
}
