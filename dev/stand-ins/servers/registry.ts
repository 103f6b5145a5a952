import { PORTS } from '../../ports';
import { startRegistryServer } from '../licence/registry-server';
import type { StandIn } from '../stand-in';

export function startStandIn(): Promise<StandIn> {
  return startRegistryServer(PORTS.registry);
}
