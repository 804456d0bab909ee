import { once } from 'node:events';
import { applyChanges, SOCKET_PATH, serverFrame } from '@meetup-eta/core';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** A socket that keeps every frame, checked against the protocol, and the views they add up to. */
export class TestSocket {
  frames = [];
  views = new Map();
  #lastId = 0;

  static async open(url, headers = {}) {
    const socket = new TestSocket(new WebSocket(url + SOCKET_PATH, { headers }));
    await once(socket.ws, 'open');
    return socket;
  }

  constructor(ws) {
    this.ws = ws;
    this.closed = new Promise((resolve) => ws.on('close', resolve));
    ws.on('error', () => {}).on('message', (data) => this.#hear(JSON.parse(data)));
    onTestFinished(() => ws.terminate());
  }

  #hear(json) {
    const frame = serverFrame.parse(json);
    this.frames.push(frame);
    if (frame.type === 'view') this.views.set(frame.view.meetup.id, frame.view);
    if (frame.type === 'gone') this.views.delete(frame.meetupId);
    if (frame.type === 'changes') {
      const view = this.views.get(frame.meetupId);
      const participants = applyChanges(view.participants, frame);
      this.views.set(frame.meetupId, { ...view, participants });
    }
  }

  send(frame) {
    this.ws.send(JSON.stringify(frame));
  }

  /** Sends a frame, and waits for the first answer that `isAnswer` accepts. */
  async ask(frame, isAnswer) {
    const from = this.frames.length;
    const answer = () => this.frames.slice(from).find(isAnswer);
    this.send(frame);
    while (!answer()) {
      if (this.ws.readyState === WebSocket.CLOSED)
        expect.fail(`Closed before answering ${frame.type}`);
      await new Promise((resolve) => {
        const wake = () => resolve(this.ws.off('message', wake).off('close', wake));
        this.ws.on('message', wake).on('close', wake);
      });
    }
    return answer();
  }

  hello(token) {
    return this.ask({ type: 'hello', token }, ({ type }) => type === 'ready' || type === 'refused');
  }

  subscribe({ id: meetupId }) {
    return this.ask(
      { type: 'subscribe', meetupId },
      (frame) => frame.view?.meetup.id === meetupId || frame.type === 'gone' || frame.error,
    );
  }

  share({ id: meetupId }, status) {
    const id = ++this.#lastId;
    return this.ask({ type: 'status', id, meetupId, ...status }, (frame) => frame.id === id);
  }

  /** Once this resolves, all that the server had sent before is in `frames`. */
  async sync() {
    await this.ask({ type: 'ping' }, ({ type }) => type === 'pong');
  }

  ofType(type) {
    return this.frames.filter((frame) => frame.type === type);
  }

  rowOf(meetup, { profileId }) {
    return this.views.get(meetup.id)?.participants.find((each) => each.profileId === profileId);
  }
}
