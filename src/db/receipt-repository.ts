import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { Purchase } from "@/api/membership";

/** Payments that the server has not recorded yet. */
interface ReceiptRepository {
  insertPurchase: (ownerId: string, purchase: Purchase) => Promise<void>;
  listPurchases: (ownerId: string) => Promise<Purchase[]>;
  deletePurchase: (purchase: Purchase) => Promise<void>;
  changeOwner: (oldOwnerId: string, newOwnerId: string) => Promise<void>;
  deleteOwnerPurchases: (ownerId: string) => Promise<void>;
}

export function createReceiptRepository(connection: SqlConnection): ReceiptRepository {
  return {
    async insertPurchase(ownerId, { receipt, areaId }) {
      const statement = "INSERT OR IGNORE INTO pending_receipts (receipt, owner_id, area_id) VALUES (?, ?, ?)";
      await connection.runAsync(statement, [receipt, ownerId, areaId]);
    },
    listPurchases: (ownerId) =>
      connection.getAllAsync<Purchase>(
        "SELECT receipt, area_id AS areaId FROM pending_receipts WHERE owner_id = ? ORDER BY rowid",
        [ownerId],
      ),
    async deletePurchase({ receipt }) {
      await connection.runAsync("DELETE FROM pending_receipts WHERE receipt = ?", [receipt]);
    },
    async changeOwner(oldOwnerId, newOwnerId) {
      await connection.runAsync("UPDATE pending_receipts SET owner_id = ? WHERE owner_id = ?", [
        newOwnerId,
        oldOwnerId,
      ]);
    },
    async deleteOwnerPurchases(ownerId) {
      await connection.runAsync("DELETE FROM pending_receipts WHERE owner_id = ?", [ownerId]);
    },
  };
}
