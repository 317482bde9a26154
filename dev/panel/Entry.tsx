import './entries.css';

interface EntryProps {
  title: string;
  detail: string;
  action?: { label: string; onClick(): void };
}

export function Entry({ title, detail, action }: EntryProps) {
  return (
    <li className="entry">
      <p>
        <strong>{title}</strong> <span className="muted">{detail}</span>
      </p>
      {action && <button onClick={action.onClick}>{action.label}</button>}
    </li>
  );
}
