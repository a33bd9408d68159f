h1 {
  margin-bottom: 4px;
}

.ranking {
  margin: 16px 0 0;
  padding: 0;
  list-style: none;
}

.ranking li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 12px 10px 0;
  border-bottom: 1px solid var(--key);
  line-height: 1.35;
}

.ranking img {
  width: 36px;
  aspect-ratio: 3 / 2;
  border-radius: 4px;
}

.place {
  min-width: 28px;
  color: var(--quiet);
  font-size: 14px;
  text-align: right;
}

.entry {
  flex: 1;
}

.entry small {
  display: block;
  color: var(--quiet);
  font-size: 14px;
}

.mean {
  color: var(--room);
  font-size: 20px;
}

.ranking li:first-child {
  margin-bottom: 4px;
  padding-block: 20px;
  border: 0;
  border-radius: 16px;
  background: var(--room);
}

.ranking li:first-child * {
  color: var(--ground);
}

@media (min-width: 375px) {
  .ranking li:first-child {
    font-size: 20px;
  }

  .ranking li:first-child img {
    width: 54px;
  }
}

.app-link {
  display: block;
  margin: 24px 0 12px;
  padding: 14px 16px;
  border-radius: 10px;
  background: var(--mine);
  color: var(--ground);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.disclaimer {
  font-size: 14px;
  text-align: center;
}
