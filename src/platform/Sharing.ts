export interface SharedLink {
    title: string;
    message: string;
    url: string;
}

export interface Sharing {
    /** Opens the system share sheet. Also resolves when the user cancels. */
    shareLink(link: SharedLink): Promise<void>;
}
