#panel .entries {
  max-height: 200px;
  overflow-y: auto;
}
#panel .entries:empty {
  display: none;
}
#panel .entry {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 3px 0;
}
#panel .entry p {
  flex: 1;
  white-space: normal;
}
#panel .entry strong {
  display: block;
  font-weight: 600;
}
#panel .widget {
  padding: 12px 16px;
  border-radius: 20px;
  background: light-dark(#eef2ff, #0f172a);
}
#panel .widget .dot {
  width: 10px;
  height: 10px;
  border-radius: 50%;
}
#panel .widget .overdue {
  color: light-dark(#b91c1c, #fca5a5);
}
