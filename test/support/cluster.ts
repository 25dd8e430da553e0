import {
  createDeployment,
  SOURCE_SERVER_ARGUMENTS,
  type Deployment,
  type Instance,
} from "../../dev/harness/deployment";

/** Two production processes on one database. The object is filled in before the file's tests run. */
export function setUpCluster() {
  const cluster = {} as Deployment & { first: Instance; second: Instance };
  beforeAll(async () => {
    Object.assign(cluster, await createDeployment(SOURCE_SERVER_ARGUMENTS));
    // Started together, so that they also race for the migrations.
    [cluster.first, cluster.second] = await Promise.all([
      cluster.startInstance({ LOG_LEVEL: "trace" }),
      cluster.startInstance(),
    ]);
  });
  afterAll(() => cluster.stop());
  return cluster;
}
