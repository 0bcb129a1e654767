import { orderHistorySchema, type OrderHistory } from '@/domain/catalog/order-history';
import type { DocumentDefinition } from '@/state/storage/stored-document';

export function defineHistoryDocument(registerId: string): DocumentDefinition<OrderHistory> {
  return {
    key: `history.${registerId}`,
    schema: orderHistorySchema,
    migrations: [],
    emptyData: {},
    recordDepth: 1,
  };
}
