import type {TestServer} from '../support/test-server.js';
import {voteOnNextMatchup} from '../support/voting.js';

/** Creates a user who votes for the dish with `winnerTitle` in the next matchup. */
export async function createVoter(server: TestServer, winnerTitle: string) {
    const voter = await server.factories.createUser();
    const voterApi = server.getClient(voter);
    await voteOnNextMatchup(voterApi, winnerTitle);
    return {voter, voterApi};
}

export async function createDecidedMatchup(server: TestServer) {
    const winnerOwner = await server.factories.createUser();
    const loserOwner = await server.factories.createUser();
    const winner = await server.factories.createDish({ownerId: winnerOwner.id, title: 'Ramen'});
    const loser = await server.factories.createDish({ownerId: loserOwner.id, title: 'Paella'});
    return {
        winner,
        loser,
        winnerOwner,
        loserOwner,
        winnerApi: server.getClient(winnerOwner),
        loserApi: server.getClient(loserOwner),
        ...(await createVoter(server, winner.title)),
    };
}
