import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import sharp from 'sharp';

import { readExports, type Exports } from '../../exports/readExports';
import { parseOptions } from '../options';
import { runImport } from '../runImport';
import type { Catalogue } from '../types';
import {
  replyToAic,
  replyToCommons,
  replyToMet,
  replyToOverpass,
  replyToSparql,
  replyToWikipedia,
  type Reply,
  type SourceData,
} from './sourceResponses';
import { describeMuseum } from './wikidataGraph';

interface RecordedRequest {
  /** The path, then the decoded query and form. */
  summary: string;
  headers: IncomingHttpHeaders;
  /** By the virtual clock, which only the importer's pauses advance. */
  time: number;
}

export function createImage(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** A loopback server that answers as each source does, and the directories of one import. */
export class FakeSources implements SourceData {
  metObjects: SourceData['metObjects'] = [];
  aicArtworks: SourceData['aicArtworks'] = [];
  osmElements: SourceData['osmElements'] = [];
  licensedFileNames: string[] = [];
  turtle = [
    describeMuseum('Q160236', { name: 'The Met', lat: 40.7794, lon: -73.9632 }),
    describeMuseum('Q1138030', { name: 'The Cloisters', lat: 40.8649, lon: -73.9319 }),
    describeMuseum('Q239303', { name: 'Art Institute', lat: 41.8796, lon: -87.6237 }),
    describeMuseum('Q190804', { name: 'Rijksmuseum', lat: 52.36, lon: 4.885 }),
  ];
  requests: RecordedRequest[] = [];
  readonly warnings: string[] = [];
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'import-test-'));
  readonly outputDirectory = path.join(this.directory, 'exports');
  private overrides: { pattern: RegExp; reply: Reply; remainingCount: number }[] = [];
  private time = 0;
  private origin = '';
  private readonly server = createServer((request, response) => {
    void this.handleRequest(request)
      .catch((error: unknown): Reply => ({ status: 400, body: String(error) }))
      .then(({ status = 200, headers, body = '' }) => {
        const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
        response.writeHead(status, headers).end(isRaw ? body : JSON.stringify(body));
      });
  });

  async startServer(): Promise<void> {
    // An idle timeout would reset a reused connection on a slow machine.
    this.server.keepAliveTimeout = 0;
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stopServer(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
    rmSync(this.directory, { recursive: true });
  }

  addMetObject(objectID: number, fields: object = {}): void {
    const defaults = {
      departmentId: 11,
      isPublicDomain: true,
      isHighlight: false,
      title: `Met ${objectID}`,
      artistPrefix: '',
      artistDisplayName: '',
      objectDate: '',
      accessionNumber: `29.100.${objectID}`,
      primaryImageSmall: `${this.origin}/images/met-${objectID}.jpg`,
      objectWikidata_URL: '',
    };
    this.metObjects.push({ objectID, ...defaults, ...fields });
  }

  addAicArtwork(id: number, fields: object = {}): void {
    const defaults = { is_public_domain: true, title: `AIC ${id}`, image_id: `uuid-${id}` };
    this.aicArtworks.push({ id, ...defaults, ...fields });
  }

  /** Sends `reply` to the next `count` requests whose summary matches `pattern`. */
  overrideReply(pattern: RegExp, reply: Reply, count = Infinity): void {
    this.overrides.push({ pattern, reply, remainingCount: count });
  }

  clearOverrides(): void {
    this.overrides = [];
  }

  listRequests(pattern: RegExp): RecordedRequest[] {
    return this.requests.filter(({ summary }) => pattern.test(summary));
  }

  runImport(...args: string[]): Promise<Catalogue> {
    const directoryArgs = ['--output-dir', this.outputDirectory, '--cache-dir', this.directory];
    const options = parseOptions([...directoryArgs, ...args], {
      IMPORT_CONTACT: 'dev@example.com',
    });
    return runImport(options, {
      endpoints: {
        met: `${this.origin}/met`,
        aic: `${this.origin}/aic`,
        overpass: `${this.origin}/overpass`,
        sparql: `${this.origin}/sparql`,
        commons: `${this.origin}/commons`,
        getWikipediaUrl: (subdomain) => `${this.origin}/wikipedia/${subdomain}`,
      },
      reporter: {
        trackProgress: (_label, items) => items,
        logWarning: (message) => this.warnings.push(message),
      },
      clock: {
        getTime: () => this.time,
        sleep: async (durationMs) => void (this.time += durationMs),
      },
    });
  }

  /** Imports, and reads the result as the pack builder does. */
  async importExports(...args: string[]): Promise<Exports> {
    await this.runImport(...args);
    return readExports(this.outputDirectory);
  }

  readExportTexts(): string[] {
    return ['museums.json', 'records.json', 'checklists.json', 'auction-sales.json'].map((name) =>
      readFileSync(path.join(this.outputDirectory, name), 'utf8'),
    );
  }

  private async handleRequest(request: IncomingMessage): Promise<Reply> {
    const { pathname, search } = new URL(request.url ?? '', this.origin);
    const parameters = new URLSearchParams(search || (await text(request)));
    const summary = [pathname, ...[...parameters].map((pair) => pair.join('='))].join(' ');
    this.requests.push({ summary, headers: request.headers, time: this.time });
    const override = this.overrides.find(
      ({ pattern, remainingCount }) => remainingCount > 0 && pattern.test(summary),
    );
    if (override) {
      override.remainingCount--;
      return override.reply;
    }
    const [, service, ...routeParts] = pathname.split('/');
    const route = routeParts.join('/');
    switch (service) {
      case 'met':
        return replyToMet(this, route, parameters);
      case 'aic':
        return replyToAic(this, parameters, this.origin);
      case 'overpass':
        return replyToOverpass(this, parameters);
      case 'sparql':
        return replyToSparql(this, parameters);
      case 'commons':
        return replyToCommons(this, parameters, this.origin);
      case 'wikipedia':
        return replyToWikipedia(route, parameters);
      default:
        return { body: await createImage(160, 128) };
    }
  }
}
