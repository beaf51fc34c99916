.code-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 380px), 1fr));
  gap: 12px;
  list-style: none;
}
.code-card {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 12px;
}
.code-card strong {
  font-size: 1.125rem;
}
.code-card .row .caption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.code-card-mascot {
  width: 40px;
  height: 40px;
}
.code {
  display: flex;
  gap: 4px;
}
.code span {
  flex: 1;
  padding: 6px 0;
  border: 1.5px solid var(--primary);
  border-radius: 10px;
  background: var(--primary-soft);
  font-size: 24px;
  font-weight: 700;
  text-align: center;
}
.code span:nth-child(5) {
  margin-left: 8px;
}

@page {
  size: A4;
  margin: 12mm;
}

/* Five rows take 257 mm of the 273 mm printable height, so no blank page follows. */
@media print {
  html {
    font-size: 12pt;
  }
  body {
    background: none;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  .masthead,
  .tabs,
  main > :not(.code-cards) {
    display: none;
  }
  main.column {
    padding: 0;
  }
  .code-cards {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    grid-auto-rows: 49mm;
    gap: 3mm;
  }
  .code-card {
    gap: 3mm;
    padding: 0 5mm;
    border: 1px dashed var(--outline);
    border-radius: 4mm;
    box-shadow: none;
  }
  .code-card .caption {
    font-size: 8pt;
  }
}
