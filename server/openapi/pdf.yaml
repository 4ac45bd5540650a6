components:
  schemas:
    PdfLink:
      type: object
      description: Links to a PDF. They need no token and are valid for 5 minutes.
      required: [url, viewerUrl, expiresAt]
      properties:
        url: { type: string, description: Saves the file. }
        viewerUrl: { type: string, description: A page that shows the file; 410 once expired. }
        expiresAt: { type: string, format: date-time }
