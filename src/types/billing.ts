export interface Billing {
  getProduct(): Promise<unknown>;
  purchase(): Promise<unknown>;
  restore(): Promise<unknown>;
}
