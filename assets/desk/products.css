.folded > summary {
  margin-block: -12px;
  padding-block: 12px;
  font-weight: 800;
  cursor: pointer;
}
.folded[open] > summary {
  margin-bottom: 4px;
}
.pictures {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  margin-bottom: 16px;
}
.pictures img {
  display: block;
  margin-bottom: 8px;
  border-radius: 16px;
  background: var(--well);
  object-fit: contain;
}
.rows .link ~ .hint {
  margin-top: -10px;
  font-weight: 500;
}
.columns + h2 {
  margin-top: 16px;
}
progress {
  width: 100%;
  accent-color: var(--accent-fill);
}
