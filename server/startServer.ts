import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {createBatchedAction} from './alerts/batchedAction';
import {saveReceipts} from './alerts/receipts';
import {createAlertScheduler} from './alerts/scheduler';
import {sendAlerts} from './alerts/send';
import {createTokenCodec} from './auth/tokens';
import {createServerContext, type ContextOptions} from './context';
import {closePools} from './db/pool';
import {createExpressApp} from './http/app';
import type {ApiContext} from './http/route';
import {
  createHttpServer,
  drainConnections,
  isTransportAllowed,
  type Transport,
} from './http/transport';
import {createQuotas} from './rateLimits/quotas';
import {createPeerListener} from './realtime/peers';
import {trackPresence} from './realtime/presence';
import {
  authenticateSockets,
  createSessionCheck,
} from './realtime/socketSessions';
import {createPurgeJob} from './retention/purge';
import type {Job} from './scheduling/job';
import {createOutageMonitor} from './vests/outageMonitor';

export interface ListenOptions {
  jwtSecret: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  transport: Transport;
}

interface RunningServer {
  port: number;
  /** Runs each recurring job once at the clock's current time. */
  runDueJobs: () => Promise<void>;
  /** Finishes the requests in progress, then releases every resource. */
  stopServer: () => Promise<void>;
}

async function createApiContext(
  options: ContextOptions,
  jwtSecret: string,
): Promise<ApiContext> {
  const context = await createServerContext(options);
  return {
    ...context,
    tokens: await createTokenCodec(jwtSecret, context.clock),
    quotas: createQuotas(context.pools.requests),
    sendAlert: createBatchedAction(context, 'realtime', sendAlerts),
    saveReceipt: createBatchedAction(context, 'requests', saveReceipts),
    alertScheduler: createAlertScheduler(context),
  };
}

function createJobs(context: ApiContext): Job[] {
  const sessionCheck = createSessionCheck(context);
  const {recoveryJob, syncRequester} = context.broadcaster;
  const peerListener = createPeerListener(context, async () => {
    await sessionCheck.triggerRun();
    syncRequester.reportLoss();
    await syncRequester.triggerRun();
  });
  return [
    peerListener,
    context.alertScheduler,
    recoveryJob,
    syncRequester,
    createOutageMonitor(context),
    ...context.outboxWorkers,
    sessionCheck,
    trackPresence(context),
    createPurgeJob(context),
  ];
}

export async function startServer({
  jwtSecret,
  host,
  port,
  transport,
  ...contextOptions
}: ContextOptions & ListenOptions): Promise<RunningServer> {
  const context = await createApiContext(contextOptions, jwtSecret);
  const jobs = createJobs(context);
  const httpServer = createHttpServer(
    createExpressApp(context, transport),
    transport,
  );
  authenticateSockets(context);
  context.io.attach(httpServer, {
    allowRequest: (request, sendDecision) =>
      sendDecision('tls_required', isTransportAllowed(request, transport)),
  });

  async function runDueJobs(): Promise<void> {
    for (const job of jobs) {
      await job.triggerRun();
    }
  }

  async function stopServer(): Promise<void> {
    // Closing the Socket.IO server closes `httpServer` too.
    await drainConnections(httpServer, context.io.close());
    await Promise.all(jobs.map(job => job.stopJob()));
    await closePools(context.pools);
  }

  try {
    await runDueJobs();
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    await stopServer();
    throw error;
  }
  return {
    port: (httpServer.address() as AddressInfo).port,
    runDueJobs,
    stopServer,
  };
}
