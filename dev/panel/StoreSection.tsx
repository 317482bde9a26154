import { useStore } from 'zustand';
import {
  STORE_OUTCOMES,
  type DevBilling,
  type StoreOutcome,
} from '../services/billing';
import { Section } from './Section';

interface StoreSectionProps {
  billing: DevBilling;
}

export function StoreSection({ billing }: StoreSectionProps) {
  const { outcome, isOffline, orders } = useStore(billing.state);

  return (
    <Section title="Store">
      <div className="row">
        <label>
          Next purchase{' '}
          <select
            value={outcome}
            onChange={event =>
              billing.state.setState({
                outcome: event.target.value as StoreOutcome,
              })
            }
          >
            {STORE_OUTCOMES.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            checked={isOffline}
            onChange={event =>
              billing.state.setState({ isOffline: event.target.checked })
            }
          />{' '}
          Offline
        </label>
      </div>
      <div className="row">
        <button onClick={() => billing.grantPurchase('lifetime')}>
          Grant one-off unlock
        </button>
        <button
          disabled={!orders.some(order => order.status === 'pending')}
          onClick={billing.approvePendingPurchases}
        >
          Approve pending
        </button>
        <button
          disabled={!orders.some(order => order.status === 'paid')}
          onClick={billing.refundPurchases}
        >
          Refund
        </button>
      </div>
    </Section>
  );
}
