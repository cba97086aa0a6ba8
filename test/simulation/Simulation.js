import { deriveId } from '@brimful/rules';
import { createDeskFirm } from '../../server/test/support/deskFirm.js';
import { signInOverHttp } from '../../server/test/support/signIn.js';
import { FakeClock } from '../support/FakeClock.js';
import { DeskSystem } from './DeskSystem.js';
import { PhysicalStock } from './PhysicalStock.js';
import { SimulatedBackend } from './SimulatedBackend.js';
import { SimulatedNetwork } from './SimulatedNetwork.js';
import { SimulatedPhone } from './SimulatedPhone.js';

/** It has to be later than the real time: see SimulatedBackend.updateServerTime. */
const START_TIME = '2090-03-20T07:00:00.000Z';

/** One company, its phones and desk system, and a record of every save. */
export class Simulation {
  clock = new FakeClock(START_TIME);
  physicalStock = new PhysicalStock(this.clock);
  idCount = 0;
  /**
   * Each request by id, in the order made, with its `userId` and `phone`, and
   * its `outcome` as the user knows it: saved, notSaved, interrupted (the app
   * was killed during the save), refused or discarded.
   */
  journal = new Map();

  constructor(server, firm, scenario, statistics) {
    const { clock, physicalStock } = this;
    const { isTruthful, isConcurrent, phoneCount } = scenario;
    const { faultTally } = statistics;
    Object.assign(this, { server, firm, isTruthful, statistics, faultTally });
    this.maxSavesPerStep = scenario.maxSavesPerStep;
    // A desk that never posts overwrites movements, so its figures are not true.
    this.doesDeskPost = isTruthful || scenario.doesDeskPost;
    this.desk = new DeskSystem({ firm, physicalStock });
    this.backend = new SimulatedBackend({
      server,
      companyId: firm.company.id,
      clock,
      faultTally,
    });
    this.phones = Array.from(
      { length: phoneCount },
      (_value, index) =>
        new SimulatedPhone({
          clock,
          serverUrl: `${server.url}/phone-${index}`,
          usualUser: firm.users[index % firm.users.length],
          faultTally,
        }),
    );
    this.network = new SimulatedNetwork({
      backend: this.backend,
      clock,
      phones: this.phones,
      faultTally,
      isConcurrent,
    });
  }

  static async create(server, scenario, statistics) {
    const firm = await createDeskFirm(server.pool);
    Object.assign(firm, {
      users: [firm.manager, firm.engineer, firm.stores, firm.otherEngineer],
      items: [firm.item, firm.otherItem, firm.decimalItem],
      vans: [firm.van, firm.otherVan],
      locations: [firm.shop, firm.yard, firm.van, firm.otherVan],
      tools: [firm.tool, firm.otherTool],
    });
    return new Simulation(server, firm, scenario, statistics);
  }

  async importOpeningStock() {
    const { firm, desk, backend } = this;
    await backend.updateServerTime();
    await backend.clearRateLimits();
    await backend.clearFailingChanges();
    const boxQuantity = await firm.fetchLevel(firm.van);
    this.physicalStock.addQuantity(firm.van.id, firm.item.id, boxQuantity);
    // Untruthful runs are short of stock, so that levels are clamped at 0.
    const shopQuantity = this.isTruthful ? 500 : 10;
    firm.items.forEach(item => desk.tradeAtShop(item, shopQuantity));
    await desk.importLevels();
    await desk.importVanList(firm.otherVan, 6);
    firm.items.forEach(item => desk.addVanOpeningStock(firm.otherVan, item));
  }

  createId() {
    this.idCount += 1;
    return deriveId('simulation', this.idCount);
  }

  async startSignIn(phone, { email }) {
    await phone.startSignIn(await signInOverHttp(this.server, email));
  }

  /** Ends the phone's faults, and completes everything that it has in flight. */
  async repairPhone(phone, random) {
    phone.clearFaults();
    if (phone.isKilled) {
      await phone.launchApp();
    }
    this.network.releaseResponses(phone);
    await this.network.deliverRequests(random);
  }

  /** Sends the queue and pulls, with no fault and no delay. */
  async syncPhone(phone, random) {
    await this.repairPhone(phone, random);
    phone.engine?.retryNow();
    phone.engine?.refresh();
    await this.network.deliverRequests(random);
  }

  async saveRequests(phone, requests) {
    const { engine } = phone;
    const changes = requests.map(each => ({ ...each, id: this.createId() }));
    const { problem } = await engine.saveChanges(changes);
    const isInterrupted = !problem && phone.isKilled;
    const savedOutcome = isInterrupted ? 'interrupted' : 'saved';
    for (const change of changes) {
      this.journal.set(change.id, {
        ...change,
        phone,
        userId: engine.userId,
        outcome: problem ? 'notSaved' : savedOutcome,
      });
      if (!problem && change.movedQuantity) {
        this.physicalStock.applyVanEvent(change.args, change.movedQuantity);
      }
    }
  }

  /** The user reads the phone's list of refused changes. */
  readRefusals(phone) {
    const refusals = phone.engine.listRefusals();
    for (const { id } of refusals) {
      this.journal.get(id).outcome = 'refused';
    }
    return refusals;
  }
}
